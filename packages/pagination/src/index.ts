export { type FontMetrics, measureText } from './FontMetrics';
export { getLineWidth, type PageLayout } from './PageLayout';
export { iteratePages, type Line, type Page, paginateText } from './paginateText';
