interface LegalSection {
  title: string;
  paragraphs?: string[];
  /** Shown as a description list after the paragraphs. */
  entries?: { term: string; description: string }[];
}

export interface LegalDocument {
  title: string;
  summary: string;
  sections: LegalSection[];
}
