export interface Size {
  width: number;
  height: number;
}

/** The size of `photo` when it is scaled to fit inside `viewport`. */
export function fitSize(photo: Size, viewport: Size): Size {
  const ratio = Math.min(
    viewport.width / photo.width,
    viewport.height / photo.height,
  );
  return { width: photo.width * ratio, height: photo.height * ratio };
}

/** Limits an offset from the center, so that no edge of the content moves inside the viewport. */
export function clampOffset(
  offset: number,
  contentLength: number,
  viewportLength: number,
): number {
  'worklet';
  const limit = Math.max(0, (contentLength - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** The offset that keeps the point at `focalOffset` still while the scale is multiplied by `scaleRatio`. */
export function scaleOffset(
  offset: number,
  focalOffset: number,
  scaleRatio: number,
): number {
  'worklet';
  return focalOffset - (focalOffset - offset) * scaleRatio;
}
