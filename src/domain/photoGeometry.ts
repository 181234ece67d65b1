interface Size {
  width: number;
  height: number;
}

export interface PhotoGeometry {
  crop: Size & { originX: number; originY: number };
  output: Size;
}

/** The centered region to keep and the size to scale it to. Never enlarges or distorts. */
export function computePhotoGeometry(
  source: Size,
  { maxSizePx, isSquare }: { maxSizePx: number; isSquare: boolean },
): PhotoGeometry {
  const shortSide = Math.min(source.width, source.height);
  const width = isSquare ? shortSide : source.width;
  const height = isSquare ? shortSide : source.height;
  const scale = Math.min(1, maxSizePx / Math.max(width, height));
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  return {
    crop: {
      originX: Math.floor((source.width - width) / 2),
      originY: Math.floor((source.height - height) / 2),
      width,
      height,
    },
    output: { width: scaleLength(width), height: scaleLength(height) },
  };
}
