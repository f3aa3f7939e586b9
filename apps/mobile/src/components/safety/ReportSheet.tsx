export function ReportSheet(_props: {
  subject: { kind: 'person' | 'sighting' | 'comment'; id: string } | null;
  onClose: () => void;
}) {
  return null;
}
