import { createContext } from "react";

import { useRequiredContext } from "@/lib/use-required-context";

import type { Services } from "./types";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
