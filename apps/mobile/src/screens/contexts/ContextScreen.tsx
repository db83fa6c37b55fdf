import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { FloatingButton } from "@/components/layout/FloatingButton";
import { StackScreen } from "@/components/layout/StackScreen";
import { useTableSelector } from "@/data/hooks/rows";
import { findActiveRow } from "@/domain/tables/rows";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { MissingRowScreen } from "@/features/forms/MissingRowScreen";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useTranslate } from "@/i18n";
import { navigateBack } from "@/platform/navigation";

import { ContextFormSheet, type ContextFormTarget } from "./ContextFormSheet";
import { ContextMenu } from "./ContextMenu";
import { ContextTaskList } from "./ContextTaskList";

export function ContextScreen({ contextId }: { contextId: string }): ReactElement {
  const translate = useTranslate();
  const context = useTableSelector(({ contexts }) => findActiveRow(contexts, contextId));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const [formTarget, setFormTarget] = useState<ContextFormTarget | null>(null);
  if (!context) {
    return <MissingRowScreen />;
  }

  const openQuickAdd = (): void => setIsQuickAddOpen(true);
  return (
    <StackScreen
      isInSidebar
      documentTitle={context.name}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={translate("common.moreActions")}
          onPress={() => setIsMenuOpen(true)}
        />
      }
    >
      <RejectionNotice table="contexts" rowId={contextId} />
      <ContextTaskList key={contextId} context={context} onAddTask={openQuickAdd} />
      <FloatingButton label={translate("taskList.addTask")} onPress={openQuickAdd} />
      <QuickAddSheet
        isOpen={isQuickAddOpen}
        onClose={() => setIsQuickAddOpen(false)}
        defaults={{ contextId }}
      />
      <ContextMenu
        contextId={isMenuOpen ? contextId : null}
        onClose={() => setIsMenuOpen(false)}
        onOpenForm={setFormTarget}
        onDeleted={navigateBack}
      />
      <ContextFormSheet target={formTarget} onClose={() => setFormTarget(null)} />
    </StackScreen>
  );
}
