/** @deprecated Use ChartPanels. */
export { ChartPanels as ChartPanel } from './ChartPanels';
