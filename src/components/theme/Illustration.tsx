import { Image } from 'expo-image';

interface IllustrationProps {
  source: number;
  size: number | `${number}%`;
}

/** A decorative bundled image. expo-image ignores `className` on a phone, so it takes `style`. */
export function Illustration({ source, size }: IllustrationProps) {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={source}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
