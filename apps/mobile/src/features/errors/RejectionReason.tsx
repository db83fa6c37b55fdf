import type { ReactElement } from "react";

import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import type { RejectedChange } from "@/data/queue/pending-change";

import { useDescribeRejection } from "./use-describe-rejection";

export function RejectionReason({ change }: { change: RejectedChange }): ReactElement {
  const describeRejection = useDescribeRejection();
  return <ErrorMessage message={describeRejection(change)} />;
}
