import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';

import { useAuthentication } from '../../context/authentication';
import { useServices } from '../../context/services';
import { buildAuthorizationHeaders } from '../../services/api/client';

interface VehiclePhotoProps extends Pick<
  ImageProps,
  'style' | 'accessible' | 'accessibilityLabel'
> {
  /** Relative to the API's URL. */
  photoUrl: string;
}

export function VehiclePhoto({ photoUrl, ...imageProps }: VehiclePhotoProps): ReactNode {
  const { apiUrl } = useServices().settings;
  const { token } = useAuthentication();
  const source = useMemo(
    () => ({ uri: `${apiUrl}${photoUrl}`, headers: buildAuthorizationHeaders(token) }),
    [apiUrl, photoUrl, token],
  );

  return <Image source={source} recyclingKey={photoUrl} contentFit="cover" {...imageProps} />;
}
