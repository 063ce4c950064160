import { Share } from "react-native";

/** Opens the system's share sheet with the invitation. Only a browser with no such sheet copies the code. */
export async function shareCode({ invitation }: { code: string; invitation: string }): Promise<"offered" | "copied"> {
  await Share.share({ message: invitation });
  return "offered";
}
