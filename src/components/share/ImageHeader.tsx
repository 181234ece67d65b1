import { View } from 'react-native';

import { longImageColors } from '../../constants/colors';
import { getScoreHeading } from '../../domain/compatibility';
import type { ImageComparison } from '../../domain/longImageContent';
import { formatCount } from '../../utils/format';
import { Ring } from '../indicators/Ring';
import { BackdropCaption, useBackdropTextColor } from './BackdropCaption';
import { useImageRenderOptions } from './imageRenderContext';
import { ImageText } from './ImageText';
import { SECTION_APPEARANCES } from './sectionAppearances';

const DEFAULT_TITLE = 'My taste';
const TITLE_WIDTH_PX = 860;
const MAX_TITLE_SIZE_PX = 92;
const MAX_TWO_LINE_TITLE_SIZE_PX = 64;
const MIN_TITLE_SIZE_PX = 42;

/** The largest size at which `title` fits one line or, failing that, two. */
function computeTitleSizePx(title: string): number {
  // A Chinese character or an emoji is about 1 em wide and a Latin letter about 0.6 em.
  const widthEm = Array.from(title).reduce(
    (sum, character) => sum + (character >= '\u2600' ? 1.05 : 0.6),
    0,
  );
  const oneLineSizePx = Math.floor(TITLE_WIDTH_PX / widthEm);
  if (oneLineSizePx >= MAX_TWO_LINE_TITLE_SIZE_PX)
    return Math.min(oneLineSizePx, MAX_TITLE_SIZE_PX);
  return Math.max(MIN_TITLE_SIZE_PX, Math.min(oneLineSizePx * 2, MAX_TWO_LINE_TITLE_SIZE_PX));
}

function ComparisonSummary({ ownerLabel, friendLabel, score }: ImageComparison) {
  const { scale } = useImageRenderOptions();
  const color = useBackdropTextColor();
  const sizePx = computeTitleSizePx(`${ownerLabel} & ${friendLabel}`);
  return (
    <>
      {/* Each label is its own text, so a long one cannot push the other off the image. */}
      <View
        className="max-w-full flex-row flex-wrap justify-center"
        style={{ columnGap: 20 * scale }}
      >
        <ImageText isBold sizePx={sizePx} color={color}>
          {ownerLabel}
        </ImageText>
        <ImageText isBold sizePx={sizePx} color={color}>
          {`& ${friendLabel}`}
        </ImageText>
      </View>
      {score !== null && (
        <View
          className="rounded-full"
          style={{
            marginVertical: 24 * scale,
            padding: 20 * scale,
            backgroundColor: longImageColors.surfaceRaised,
          }}
        >
          <Ring percentage={score} size={280 * scale} colors={longImageColors}>
            <ImageText isBold sizePx={76}>{`${score}%`}</ImageText>
          </Ring>
        </View>
      )}
      <ImageText isBold sizePx={52} color={color}>
        {getScoreHeading(score)}
      </ImageText>
    </>
  );
}

export function ImageHeader() {
  const { content } = useImageRenderOptions().layout;
  const color = useBackdropTextColor();
  const { comparison } = content;
  const title = content.title || DEFAULT_TITLE;
  const subtitle = content.sections
    .filter(({ cells }) => cells.length > 0)
    .map(({ kind, cells }) => formatCount(cells.length, SECTION_APPEARANCES[kind].noun))
    .join(' · ');

  return (
    <BackdropCaption>
      {comparison ? (
        <ComparisonSummary {...comparison} />
      ) : (
        <ImageText isBold sizePx={computeTitleSizePx(title)} numberOfLines={2} color={color}>
          {title}
        </ImageText>
      )}
      <ImageText sizePx={comparison ? 30 : 38} color={color}>
        {subtitle}
      </ImageText>
    </BackdropCaption>
  );
}
