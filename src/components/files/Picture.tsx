import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';

import { useServices } from '../../contexts/AppContext';

type PassedOn = Pick<
  ImageProps,
  'alt' | 'contentFit' | 'onDisplay' | 'onError' | 'onLoad' | 'style'
>;

interface PictureProps extends PassedOn {
  bytes: Uint8Array;
  type: string;
}

/** The one way to draw a decrypted picture. By default, expo-image would cache it on disk. */
export function Picture({ bytes, type, ...props }: PictureProps): ReactNode {
  const { crypto } = useServices();
  const uri = useMemo(() => `data:${type};base64,${crypto.toBase64(bytes)}`, [bytes, crypto, type]);
  return <Image {...props} source={{ uri }} cachePolicy="none" />;
}
