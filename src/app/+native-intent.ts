import { takeSentUrl } from "@/tasks/open-in";

/** The router passes every URL from the system through here. One that brings files is no route. */
export function redirectSystemPath({ path }: { path: string }): string {
  return takeSentUrl(path) ? "/library" : path;
}
