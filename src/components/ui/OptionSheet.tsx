import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Divider } from './Divider';
import { Row, type RowProps } from './Row';
import { SelectionRow } from './SelectionRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> extends Pick<
  RowProps,
  'title' | 'titleColor' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'isDisabled'
> {
  value: Value;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
  options: readonly SheetOption<Value>[];
  /** With a value (`null` included), the options are radio buttons; otherwise they are actions. */
  selectedValue?: Value;
  /** Called after the sheet has closed. */
  onSelect: (value: Value) => void;
  header?: ReactElement;
  footer?: ReactElement;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  header,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(value: Value): void {
    sheetProps.onClose();
    // On iOS, a system picker that is presented before the sheet unmounts is dismissed with it.
    requestAnimationFrame(() => onSelect(value));
  }

  function renderOption({ value, ...rowProps }: SheetOption<Value>): ReactElement {
    return selectedValue === undefined ? (
      <Row {...rowProps} trailing={null} onPress={() => selectOption(value)} />
    ) : (
      <SelectionRow
        {...rowProps}
        role="radio"
        isChecked={value === selectedValue}
        onPress={() => selectOption(value)}
      />
    );
  }

  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <FlatList
        data={options}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={OptionDivider}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.accessory}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.accessory}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

function OptionDivider(): ReactNode {
  return <Divider inset={spacing.card} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen - spacing.card, paddingBottom: spacing.sm },
  accessory: { paddingHorizontal: spacing.card, paddingVertical: spacing.sm },
});
