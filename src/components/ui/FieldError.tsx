import type { ReactNode } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The validation message under a field. It renders nothing without `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Text role="alert" variant="label" color="onErrorContainer">
      {message}
    </Text>
  );
}
