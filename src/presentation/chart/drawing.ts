/** The fields are SVG attributes. */
export interface DrawingPath {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: number[];
}

export interface DrawingLabel {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  textAnchor: 'middle' | 'end';
}

export interface DrawingSize {
  width: number;
  height: number;
  fontSize: number;
}

export interface DrawingLayer {
  /** In painting order. Renderers must use round caps and joins. */
  paths: DrawingPath[];
  labels: DrawingLabel[];
}

/** A vector image that react-native-svg and the report's inline SVG both render. */
export type Drawing = DrawingSize & DrawingLayer;
