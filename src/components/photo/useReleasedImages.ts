import { useEffect, useRef } from 'react';
import type { DisplayImage } from '../../services/mediaServices';

/** Releases each image once it is no longer in `images`. */
export function useReleasedImages(images: DisplayImage[]): void {
  const heldImages = useRef(images);
  useEffect(() => {
    heldImages.current
      .filter(image => !images.includes(image))
      .forEach(image => image.release());
    heldImages.current = images;
  }, [images]);
  useEffect(
    () => () => heldImages.current.forEach(image => image.release()),
    [],
  );
}
