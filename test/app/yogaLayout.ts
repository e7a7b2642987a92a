import { StyleSheet } from 'react-native';
import {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const CHARACTER_WIDTH_IN_EM = 0.5;
const TOLERANCE = 3;
const SIZE_PROPERTY_PATTERN = /^((min|max)(Width|Height)|width|height|flex|flexGrow|flexShrink)$/;
const ENUM_BY_PROPERTY = {
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  alignItems: Align,
  alignSelf: Align,
  alignContent: Align,
  justifyContent: Justify,
  overflow: Overflow,
};

function toPascalCase(name) {
  return name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());
}

function getText(element) {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join(' ');
}

function applyStyle(node, style) {
  for (const [property, value] of Object.entries(StyleSheet.flatten(style) ?? {})) {
    const [, spacing, edge] = property.match(/^(padding|margin)(.*)/) ?? [];
    const setterName = `set${toPascalCase(spacing ?? property)}`;
    if (spacing) node[setterName](Edge[edge || 'All'], value);
    else if (SIZE_PROPERTY_PATTERN.test(property)) node[setterName](value);
    else if (property in ENUM_BY_PROPERTY)
      node[setterName](ENUM_BY_PROPERTY[property][toPascalCase(value)]);
    else if (/gap$/i.test(property))
      node.setGap(Gutter[toPascalCase(property.slice(0, -3)) || 'All'], value);
    else if (property === 'borderWidth') node.setBorder(Edge.All, value);
    else if (value === 'absolute') node.setPositionType(PositionType.Absolute);
  }
}

function measureText(element, maxWidth) {
  const { fontSize, lineHeight = fontSize * 1.2 } = StyleSheet.flatten(element.props.style);
  const lineWidth = getText(element).length * fontSize * CHARACTER_WIDTH_IN_EM;
  const width = Math.min(lineWidth, maxWidth || Infinity);
  return { width, height: lineHeight * (Math.ceil(lineWidth / width - 0.01) || 1) };
}

/** Returns the box of every element that is in normal flow, in tree order. */
function computeBoxes(yoga, rootElement, { width, height }, errata) {
  const config = yoga.Config.create();
  config.setErrata(errata);
  const entries = [];

  function buildNode(element, style = element.props.style) {
    const node = yoga.Node.create(config);
    const isScrollView = element.type === 'RCTScrollView';
    applyStyle(node, [isScrollView && { flexGrow: 1, flexShrink: 1, overflow: 'scroll' }, style]);
    if (node.getPositionType() === PositionType.Absolute) node.setWidth('100%');
    else entries.push({ node, element });
    if (element.type === 'Text') node.setMeasureFunc((maxWidth) => measureText(element, maxWidth));
    else
      element.children?.forEach((child, index) =>
        node.insertChild(buildNode(child, element.props.contentContainerStyle), index),
      );
    return node;
  }

  const root = buildNode(rootElement);
  root.calculateLayout(width, height);
  const boxes = entries.map(({ node, element }) => ({
    ...node.getComputedLayout(),
    parentWidth: node.getParent()?.getComputedWidth() ?? width,
    text: getText(element).trim().slice(0, 40),
    isControl: element.props.accessible && element.type !== 'Text',
  }));
  root.freeRecursive();
  return boxes;
}

function findTopScreen(element) {
  if (element.type === 'Modal') return element.children[0];
  const nestedScreen = element.children?.map(findTopScreen).findLast(Boolean);
  return nestedScreen ?? (['main', 'dialog'].includes(element.props?.role) ? element : undefined);
}

/**
 * React Native runs Yoga with its legacy errata, which no browser has. Reports controls whose
 * height those errata change, and views that overflow their parent sideways.
 */
export async function findYogaProblems(renderedJson, windowSize) {
  const yoga = await loadYoga();
  const topScreen = findTopScreen({ children: [renderedJson].flat() });
  const standardBoxes = computeBoxes(yoga, topScreen, windowSize, Errata.None);
  return computeBoxes(yoga, topScreen, windowSize, Errata.All).flatMap((box, index) => {
    const expectedHeight = standardBoxes[index].height;
    if (box.left + box.width > box.parentWidth + TOLERANCE) return `"${box.text}" overflows`;
    if (!box.isControl || Math.abs(box.height - expectedHeight) <= TOLERANCE) return [];
    return `"${box.text}" has height ${box.height}, expected ${expectedHeight}`;
  });
}
