export interface MapProps {
  label: string;
}
