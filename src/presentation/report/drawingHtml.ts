import { escape } from 'html-escaper';
import type { Drawing, DrawingLabel, DrawingPath } from '../chart/drawing';

function renderPath(path: DrawingPath): string {
  const { d, fill = 'none', stroke = 'none', strokeWidth = 0, strokeOpacity = 1 } = path;
  const dashArray = path.strokeDasharray?.join(' ') ?? 'none';
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
    stroke-opacity="${strokeOpacity}" stroke-dasharray="${dashArray}"/>`;
}

function renderLabel({ text, x, y, textAnchor }: DrawingLabel): string {
  return `<text x="${x}" y="${y}" text-anchor="${textAnchor}">${escape(text)}</text>`;
}

/** Renders inline SVG in which one unit is one point. */
export function renderDrawing({ width, height, fontSize, paths, labels }: Drawing): string {
  return `<svg width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}"
    font-size="${fontSize}" fill="currentColor" stroke-linecap="round" stroke-linejoin="round">
    ${paths.map(renderPath).join('')}${labels.map(renderLabel).join('')}
  </svg>`;
}
