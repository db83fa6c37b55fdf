import { useRouter } from "expo-router";

/** Returns the one function through which the app opens Task detail. */
export function useOpenTask(): (taskId: string) => void {
  const router = useRouter();
  return (taskId) => router.push({ pathname: "/task/[id]", params: { id: taskId } });
}
