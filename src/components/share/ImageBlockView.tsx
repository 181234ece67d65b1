import Ionicons from '@expo/vector-icons/Ionicons';
import type { PropsWithChildren } from 'react';
import { View, type ViewStyle } from 'react-native';

import logo from '../../assets/logo.png';
import { longImageColors } from '../../constants/colors';
import type { ImageCell, ImageSection } from '../../domain/longImageContent';
import {
  IMAGE_MARGIN_PX,
  IMAGE_WIDTH_PX,
  PANEL_PADDING_PX,
  type ImageBlock,
} from '../../domain/longImageLayout';
import { BackdropCaption, useBackdropTextColor } from './BackdropCaption';
import { ImageCellView } from './ImageCellView';
import { ImageHeader } from './ImageHeader';
import { useImageRenderOptions } from './imageRenderContext';
import { ImageText } from './ImageText';
import { SECTION_APPEARANCES } from './sectionAppearances';
import { TrackedImage } from './TrackedImage';

const PANEL_RADIUS_PX = 54;
const PANEL_CONTENT_WIDTH_PX = IMAGE_WIDTH_PX - 2 * (IMAGE_MARGIN_PX + PANEL_PADDING_PX);

/** One strip of a section's white panel. */
function Panel({ style, children }: PropsWithChildren<{ style: ViewStyle }>) {
  const { scale } = useImageRenderOptions();
  return (
    <View
      className="flex-1 flex-row"
      style={{
        marginHorizontal: IMAGE_MARGIN_PX * scale,
        paddingHorizontal: PANEL_PADDING_PX * scale,
        backgroundColor: longImageColors.panel,
        ...style,
      }}
    >
      {children}
    </View>
  );
}

function SectionStart({ section }: { section: ImageSection }) {
  const { scale } = useImageRenderOptions();
  const { heading, icon, color } = SECTION_APPEARANCES[section.kind];
  const radius = PANEL_RADIUS_PX * scale;
  const corners = { borderTopLeftRadius: radius, borderTopRightRadius: radius };
  return (
    <Panel style={{ ...corners, alignItems: 'center', gap: 18 * scale }}>
      <Ionicons name={icon} size={56 * scale} color={color} />
      <ImageText isBold sizePx={54} color={color} style={{ flex: 1, textAlign: 'left' }}>
        {heading}
      </ImageText>
      <ImageText isBold sizePx={54} color={color}>
        {String(section.cells.length)}
      </ImageText>
    </Panel>
  );
}

function CellRow({ cells }: { cells: ImageCell[] }) {
  const { layout, scale } = useImageRenderOptions();
  const { columnCount, cellSizePx } = layout.grid;
  const gapPx = (PANEL_CONTENT_WIDTH_PX - columnCount * cellSizePx) / (columnCount - 1);
  return (
    <Panel style={{ gap: gapPx * scale, justifyContent: 'center' }}>
      {cells.map((cell, columnIndex) => (
        <ImageCellView key={columnIndex} cell={cell} />
      ))}
    </Panel>
  );
}

function SectionEnd() {
  const radius = PANEL_RADIUS_PX * useImageRenderOptions().scale;
  return <Panel style={{ borderBottomLeftRadius: radius, borderBottomRightRadius: radius }} />;
}

function Footer({ sliceIndex }: { sliceIndex: number }) {
  const { layout, scale } = useImageRenderOptions();
  const color = useBackdropTextColor();
  const sliceCount = layout.slices.length;
  return (
    <BackdropCaption>
      <View className="flex-row items-center" style={{ gap: 18 * scale }}>
        <TrackedImage source={logo} style={{ width: 60 * scale, height: 60 * scale }} />
        <ImageText isBold sizePx={38} color={color}>
          {sliceCount > 1 ? `Tastecat · ${sliceIndex + 1} of ${sliceCount}` : 'Tastecat'}
        </ImageText>
      </View>
    </BackdropCaption>
  );
}

/** Fills its parent with one block. The preview and the capture both draw through it. */
export function ImageBlockView({ block, sliceIndex }: { block: ImageBlock; sliceIndex: number }) {
  switch (block.type) {
    case 'header':
      return <ImageHeader />;
    case 'sectionStart':
      return <SectionStart section={block.section} />;
    case 'row':
      return <CellRow cells={block.cells} />;
    case 'sectionEnd':
      return <SectionEnd />;
    case 'footer':
      return <Footer sliceIndex={sliceIndex} />;
    case 'gap':
      return null;
  }
}
