import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { StackScreen } from "@/components/layout/StackScreen";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { Text } from "@/components/primitives/Text";
import { useTable, useTableSelector } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { CONTACT_ROLES, type ContactRole } from "@/domain/contacts/contact-role";
import { getContactTasks } from "@/domain/contacts/contact-tasks";
import { findActiveRow, type Task } from "@/domain/tables/rows";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { MissingRowScreen } from "@/features/forms/MissingRowScreen";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { ContactDetails } from "./ContactDetails";
import { ContactHeader } from "./ContactHeader";

export function ContactDetailScreen({ contactId }: { contactId: string }): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const contact = useTableSelector(({ contacts }) => findActiveRow(contacts, contactId));
  const tasksByRole = getContactTasks(useTable("tasks"), contactId);
  const recentlyCompletedIds = useRecentlyCompletedIds();
  const [role, setRole] = useState<ContactRole>("for_them");
  const [isAddingTask, setIsAddingTask] = useState(false);

  if (!contact) {
    return <MissingRowScreen />;
  }

  const tabs = CONTACT_ROLES.map((value) => ({
    value,
    label: `${translate(`contacts.${value}.tab`)} · ${tasksByRole[value].filter(isOpen).length}`,
  }));

  return (
    <StackScreen
      documentTitle={contact.name}
      actions={
        <Button
          variant="plain"
          size="small"
          label={translate("common.edit")}
          onPress={() => router.navigate(`/contact/${contactId}/edit`)}
        />
      }
    >
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        data={tasksByRole[role].filter((task) => isOpen(task) || recentlyCompletedIds.has(task.id))}
        renderItem={({ item }) => <TaskListItem isContactHidden taskId={item.id} />}
        ListHeaderComponent={
          <>
            <ContactHeader contact={contact} onAddTask={() => setIsAddingTask(true)} />
            <RejectionNotice table="contacts" rowId={contactId} />
            <ContactDetails contact={contact} />
            <SegmentedSwitch options={tabs} value={role} onChange={setRole} style={styles.tabs} />
          </>
        }
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyText}>
            {translate(`contacts.${role}.empty`, { name: contact.name })}
          </Text>
        }
        ListFooterComponent={
          <Button
            variant="plain"
            size="small"
            icon="add"
            label={translate(`contacts.${role}.add`)}
            onPress={() => setIsAddingTask(true)}
            style={styles.addButton}
          />
        }
        contentContainerStyle={styles.list}
      />
      <QuickAddSheet
        isOpen={isAddingTask}
        onClose={() => setIsAddingTask(false)}
        defaults={{ contactId, contactRole: role }}
      />
    </StackScreen>
  );
}

function isOpen(task: Task): boolean {
  return task.status !== "done";
}

const styles = StyleSheet.create({
  list: { paddingBottom: sizes.floatingButtonClearance },
  tabs: { marginTop: spacing.md, marginHorizontal: spacing.screen },
  emptyText: { paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
  addButton: { alignSelf: "center", margin: spacing.sm },
});
