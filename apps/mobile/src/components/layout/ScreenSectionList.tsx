import type { ReactElement } from "react";

import type { AnimatedListProps } from "@/components/lists/AnimatedList";

import { ScreenFlatList } from "./ScreenFlatList";

type BaseSection = { key: string; data: readonly { id: string }[] };
type ItemOf<Section extends BaseSection> = Section["data"][number];
/** A section's header has no `item`. */
type SectionRow<Section extends BaseSection> = {
  key: string;
  section: Section;
  item?: ItemOf<Section>;
};

type ScreenSectionListProps<Section extends BaseSection> = Omit<
  AnimatedListProps<SectionRow<Section>>,
  "data" | "renderItem" | "style" | "onScroll"
> & {
  sections: readonly Section[];
  renderHeader: (section: Section) => ReactElement;
  renderRow: (item: ItemOf<Section>, section: Section) => ReactElement;
};

/** A `ScreenFlatList` of sections with sticky headers. */
export function ScreenSectionList<Section extends BaseSection>({
  sections,
  renderHeader,
  renderRow,
  ...listProps
}: ScreenSectionListProps<Section>): ReactElement {
  const rows = sections.flatMap((section): SectionRow<Section>[] => [
    { key: section.key, section },
    ...section.data.map((item) => ({ key: item.id, section, item })),
  ]);
  return (
    <ScreenFlatList
      {...listProps}
      data={rows}
      renderItem={({ item: { section, item } }) =>
        item ? renderRow(item, section) : renderHeader(section)
      }
      isStickyRow={({ item }) => !item}
      // Android otherwise toggles clipping when the sticky headers change, which crashes.
      removeClippedSubviews={false}
    />
  );
}
