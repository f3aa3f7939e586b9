export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; statements: string[] }[];
  /** The template appends `STAFF_EMAIL` to `text`. */
  contact: { heading: string; text: string };
  version: string;
}
