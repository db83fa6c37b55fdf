// The library calls these components as plain functions, where React Compiler's hooks would throw.
"use no memo";

import type { ReactElement } from "react";
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  ImageWidget,
  ListWidget,
  SvgWidget,
  TextWidget,
} from "react-native-android-widget";

import { applyOpacity, type ColorName } from "@/theme/colors";
import { fontWeights, radius, sizes, spacing, typography } from "@/theme/tokens";

import type { NextContent, TodayContent, WidgetTask } from "./types";

export type WidgetColors = Record<ColorName, HexColor>;
type LayoutProps<Content> = { content: Content; colors: WidgetColors };

export const COMPLETE_ACTION = "COMPLETE";

const LOGO_SIZE = 20;
const ADD_BUTTON_SIZE = 28;
const CIRCLE_SIZE = 20;
const CIRCLE_FILL_OPACITY = 0.08;

const CARD: FlexWidgetStyle = {
  width: "match_parent",
  height: "match_parent",
  borderRadius: radius.sheet,
};
const ROW: FlexWidgetStyle = { width: "match_parent", flexDirection: "row", alignItems: "center" };
/** Android gives a view with `flex` only the space that its `width` leaves. */
const ROW_REMAINDER: FlexWidgetStyle = { ...ROW, flex: 1, width: 0, height: sizes.touchTarget };
const TOUCH_TARGET: FlexWidgetStyle = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  alignItems: "center",
  justifyContent: "center",
};

function getLinkProps(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: "OPEN_URI", clickActionData: { uri }, accessibilityLabel };
}

function getCircleProps({
  rowId,
  occurrence,
  url,
  needsApp,
  completeLabel,
}: WidgetTask): ClickActionProps {
  if (needsApp) {
    return getLinkProps(url, completeLabel);
  }
  return {
    clickAction: COMPLETE_ACTION,
    clickActionData: { rowId, occurrence },
    accessibilityLabel: completeLabel,
  };
}

function buildAddIcon({ primary, onPrimary }: WidgetColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 28 28">
    <circle cx="14" cy="14" r="14" fill="${primary}"/>
    <path d="M14 8v12M8 14h12" stroke="${onPrimary}" stroke-width="2" stroke-linecap="round"/>
  </svg>`;
}

function TaskLine({ content: task, colors }: LayoutProps<WidgetTask>): ReactElement {
  const circleStyle = {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 2,
    borderColor: colors[task.colorName],
    backgroundColor: applyOpacity(colors[task.colorName], CIRCLE_FILL_OPACITY) as HexColor,
  };
  return (
    <FlexWidget style={ROW}>
      <FlexWidget {...getCircleProps(task)} style={TOUCH_TARGET}>
        <FlexWidget style={circleStyle} />
      </FlexWidget>
      <FlexWidget
        {...getLinkProps(task.url, `${task.title} ${task.time}`.trim())}
        style={ROW_REMAINDER}
      >
        <FlexWidget style={ROW_REMAINDER}>
          <TextWidget
            text={task.title}
            maxLines={1}
            truncate="END"
            style={{ ...typography.body, color: colors.textPrimary }}
          />
        </FlexWidget>
        <TextWidget
          text={task.time}
          style={{ ...typography.label, color: colors.textSecondary, marginHorizontal: spacing.sm }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function TodayLayout({ content, colors }: LayoutProps<TodayContent>): ReactElement {
  const { title, progress, tasks, emptyMessage, url, addLabel, addUrl } = content;
  const secondaryText = { ...typography.label, color: colors.textSecondary };
  return (
    <FlexWidget style={{ ...CARD, backgroundColor: colors.surface, padding: spacing.xs }}>
      <FlexWidget style={ROW}>
        <FlexWidget {...getLinkProps(url, `${title} ${progress}`.trim())} style={ROW_REMAINDER}>
          <FlexWidget style={TOUCH_TARGET}>
            <ImageWidget
              image={require("@/assets/favicon.png")}
              imageWidth={LOGO_SIZE}
              imageHeight={LOGO_SIZE}
            />
          </FlexWidget>
          <TextWidget text={title} style={{ ...typography.headline, color: colors.textPrimary }} />
          <TextWidget text={progress} style={{ ...secondaryText, marginLeft: spacing.sm }} />
        </FlexWidget>
        <FlexWidget {...getLinkProps(addUrl, addLabel)} style={TOUCH_TARGET}>
          <SvgWidget
            svg={buildAddIcon(colors)}
            style={{ width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE }}
          />
        </FlexWidget>
      </FlexWidget>
      {tasks.length > 0 ? (
        <ListWidget>
          {tasks.map((task) => (
            <TaskLine key={task.rowId} content={task} colors={colors} />
          ))}
        </ListWidget>
      ) : (
        <FlexWidget
          {...getLinkProps(url, emptyMessage)}
          style={{
            ...CARD,
            alignItems: "center",
            justifyContent: "center",
            paddingBottom: spacing.xl,
          }}
        >
          <TextWidget text={emptyMessage} style={{ ...secondaryText, textAlign: "center" }} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

export function NextLayout({ content, colors }: LayoutProps<NextContent>): ReactElement {
  const { heading, title, footer, url } = content;
  return (
    <FlexWidget
      {...getLinkProps(url, `${heading} ${title} ${footer}`.trim())}
      style={{ ...CARD, backgroundColor: colors.surface, padding: spacing.lg }}
    >
      <TextWidget
        text={heading}
        style={{ ...typography.label, fontWeight: fontWeights.semibold, color: colors.primary }}
      />
      <FlexWidget style={{ flex: 1, height: 0, width: "match_parent", marginTop: spacing.xs }}>
        <TextWidget
          text={title}
          maxLines={3}
          truncate="END"
          style={{ ...typography.headline, color: colors.textPrimary }}
        />
      </FlexWidget>
      <TextWidget
        text={footer}
        maxLines={2}
        truncate="END"
        style={{ ...typography.caption, color: colors.textSecondary }}
      />
    </FlexWidget>
  );
}
