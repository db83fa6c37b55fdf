import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { SearchField } from "@/components/inputs/SearchField";
import { AnimatedList } from "@/components/lists/AnimatedList";
import { ListRow } from "@/components/lists/ListRow";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";
import { foldText } from "@/lib/text";
import { spacing } from "@/theme";

import { type PickerOption, PickerOptionRow } from "./PickerOptionRow";

/** An action whose first change is the new row. */
type CreateItem = (context: ActionContext, name: string) => RowChange[];

type PickerListProps<Item> = {
  listItems: (query: string) => readonly Item[];
  getName: (item: Item) => string;
  /** Runs only for the visible rows. */
  getOption: (item: Item) => PickerOption;
  /** The width of each option's `leading`, with which the None and Create rows align. */
  leadingWidth?: number;
  /** Displays each option's parent name instead of indenting it, as during a search. */
  isFlat?: boolean;
  selectedId: string | null | undefined;
  /** null omits the row that clears the selection. */
  noneLabel: string | null;
  emptyMessage: string;
  maxNameLength: number;
  /** Without it, the list has no Create row. */
  createItem?: CreateItem;
  onSelect: (rowId: string | null) => void;
};

/** The content of a picker sheet: a search field over a list that can also create a row. */
export function PickerList<Item>({
  listItems,
  getName,
  getOption,
  leadingWidth,
  isFlat = false,
  selectedId,
  noneLabel,
  emptyMessage,
  maxNameLength,
  createItem,
  onSelect,
}: PickerListProps<Item>): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const [query, setQuery] = useState("");

  const name = query.trim();
  const foldedName = foldText(name);
  const isSearching = name !== "";
  const items = listItems(name);
  const isNewName = isSearching && !items.some((item) => foldText(getName(item)) === foldedName);
  const iconStyle = [styles.icon, { width: leadingWidth }];

  async function createAndSelect(createRow: CreateItem): Promise<void> {
    // Clearing the query removes the Create row, so a second tap cannot create a duplicate.
    setQuery("");
    const changes = await runAction((context) => createRow(context, name), { keepsInput: true });
    if (changes?.[0]) {
      onSelect(changes[0].rowId);
    } else {
      setQuery(query);
    }
  }

  function createIfNoMatch(): void {
    if (createItem && isSearching && items.length === 0) {
      void createAndSelect(createItem);
    }
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={translate(createItem ? "pickers.search" : "common.search")}
        maxLength={maxNameLength}
        enterKeyHint="go"
        onSubmitEditing={createIfNoMatch}
      />
      <AnimatedList
        ListComponent={SheetFlatList}
        contentKey={name}
        data={items}
        keyExtractor={(item: Item) => getOption(item).id}
        renderItem={({ item }: { item: Item }) => {
          const option = getOption(item);
          return (
            <PickerOptionRow
              name={getName(item)}
              option={option}
              isFlat={isFlat || isSearching}
              isSelected={option.id === selectedId}
              onPress={() => onSelect(option.id)}
            />
          );
        }}
        ListHeaderComponent={
          <>
            {!isSearching && noneLabel !== null && (
              <ListRow
                title={noneLabel}
                leading={<Icon name="remove-circle-outline" style={iconStyle} />}
                isSelected={selectedId === null}
                onPress={() => onSelect(null)}
              />
            )}
            {createItem && isNewName && (
              <ListRow
                title={translate("pickers.create", { name })}
                leading={<Icon name="add-circle" color="primary" style={iconStyle} />}
                onPress={() => createAndSelect(createItem)}
              />
            )}
          </>
        }
        ListEmptyComponent={
          isSearching && createItem ? null : (
            <Text color="textSecondary" align="center" style={styles.emptyMessage}>
              {isSearching ? translate("search.noResults", { query: name }) : emptyMessage}
            </Text>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  icon: { textAlign: "center" },
  emptyMessage: { padding: spacing.xxl },
});
