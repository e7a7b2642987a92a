export interface ReportDocument {
  html: string;
  fileName: string;
  /** In points, at 72 to the inch. */
  pageSize: { width: number; height: number };
}

export interface ReportExporter {
  /** Renders the PDF and opens the share sheet. It also resolves when the user cancels. */
  sharePdf(document: ReportDocument): Promise<void>;
  removeReportFiles(): void;
}
