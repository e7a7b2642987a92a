/** In points, at 72 to the inch. expo-print takes integers on Android. */
export interface PageSize {
  width: number;
  height: number;
}

export interface ReportDocument {
  html: string;
  fileName: string;
  pageSize: PageSize;
}

export interface ReportExporter {
  /** Renders the PDF and opens the share sheet. It also resolves when the user cancels. */
  sharePdf(document: ReportDocument): Promise<void>;
  removeReportFiles(): void;
}
