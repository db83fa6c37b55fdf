import { type ReactElement, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { DragProvider } from "@/components/drag/DragProvider";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { StackScreen } from "@/components/layout/StackScreen";
import { useToday } from "@/data/hooks/clock";
import { getPeriodLastDate, getReviewPeriod } from "@/domain/reports/report-period";
import { PeriodReport } from "@/features/reports/PeriodReport";
import { useSchedule } from "@/features/schedule/use-schedule";
import { UpcomingList } from "@/features/upcoming/UpcomingList";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { addDays, DAYS_PER_WEEK } from "@/lib/time";
import { navigateBack } from "@/platform/navigation";

import { REVIEW_STEPS, type ReviewStep } from "./review-steps";
import { ReviewTaskList } from "./ReviewTaskList";
import { StepHeading } from "./StepHeading";
import { StepTabs } from "./StepTabs";
import { useWeeklyReview } from "./use-weekly-review";

export function WeeklyReviewScreen(): ReactElement {
  const translate = useTranslate();
  const { tasksByList, decideTasks } = useWeeklyReview();
  const [step, setStep] = useState<ReviewStep>("inbox");
  const nextStep = REVIEW_STEPS[REVIEW_STEPS.indexOf(step) + 1];

  return (
    <StackScreen title={translate("more.rows.review")}>
      <StepTabs currentStep={step} tasksByList={tasksByList} onSelect={setStep} />
      {step === "report" && <WeekReport />}
      {step === "comingWeek" && <ComingWeek />}
      {step !== "report" && step !== "comingWeek" && (
        <ReviewTaskList
          key={step}
          list={step}
          tasks={tasksByList[step]}
          onDecide={(taskIds, decision) => decideTasks(step, taskIds, decision)}
        />
      )}
      <ScreenFooter>
        {nextStep ? (
          <Button
            label={translate("review.next", { step: translate(`review.steps.${nextStep}`) })}
            onPress={() => setStep(nextStep)}
          />
        ) : (
          <Button label={translate("review.finish")} onPress={navigateBack} />
        )}
      </ScreenFooter>
    </StackScreen>
  );
}

function WeekReport(): ReactElement {
  const { formatDateRange } = useFormatters();
  const { firstDayOfWeek } = useLocaleSettings();
  const period = getReviewPeriod(useToday(), firstDayOfWeek);
  const dateRange = formatDateRange(period.startDate, getPeriodLastDate(period));
  return (
    <PeriodReport period={period} header={<StepHeading step="report" subtitle={dateRange} />} />
  );
}

function ComingWeek(): ReactElement {
  const translate = useTranslate();
  const today = useToday();
  const days = useSchedule(addDays(today, 1), DAYS_PER_WEEK);
  const heading = <StepHeading step="comingWeek" subtitle={translate("review.hints.comingWeek")} />;
  return (
    <DragProvider>
      <UpcomingList days={days} today={today} header={heading} />
    </DragProvider>
  );
}
