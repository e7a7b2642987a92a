import type { ReportDocument } from '../../services/reportExporter';
import type { Formatter } from '../formatter';
import type { ReportContent } from './reportContent';
import { layOutReport, renderReportDocument, type ReportLayout } from './reportDocument';

/** Computes the layout and the document of `content` on first use, and caches them. */
export class Report {
  private layout: ReportLayout | undefined;
  private document: ReportDocument | undefined;

  constructor(
    readonly content: ReportContent,
    private readonly formatter: Formatter,
  ) {}

  getLayout(): ReportLayout {
    this.layout ??= layOutReport(this.content, this.formatter);
    return this.layout;
  }

  getDocument(): ReportDocument {
    this.document ??= renderReportDocument(this.getLayout());
    return this.document;
  }
}
