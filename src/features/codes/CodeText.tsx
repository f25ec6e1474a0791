import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui';
import { formatCode } from './codeLinks';

/** Screen readers spell the code out instead of reading it as a word. */
export function CodeText({ code }: { code: string }): ReactNode {
  return (
    <Text
      selectable
      variant="title"
      align="center"
      aria-label={[...code].join(' ')}
      style={styles.code}
    >
      {formatCode(code)}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
