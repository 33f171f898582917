import { ListCard } from "@/ui/Card";
import { IconTile, ListRow } from "@/ui/ListRow";
import { SheetScreen } from "@/ui/SheetScreen";

const TOPICS = [
  {
    icon: "lock",
    title: "Your work stays with you",
    text: "Charts are read and curves are fitted on this device. Unplot has no server, no ads and no analytics.",
  },
  {
    icon: "cloud",
    title: "Sync is your choice",
    text: "Unplot goes online only if you sign in and turn on Cloud Sync. Your projects and their images then go straight to your own Google Drive, where Unplot sees only the files that it created.",
  },
  {
    icon: "camera",
    title: "Camera and photos",
    text: "Unplot opens only the picture that you take or choose, and removes its location and camera details.",
  },
  {
    icon: "document",
    title: "Crash log",
    text: "The log holds no project data, email address or sign-in details. It leaves this device only if you share it.",
  },
  {
    icon: "delete",
    title: "Removing your data",
    text: "Deleting the app deletes its projects here. To remove the synced copies, turn sync off on each device, then delete the Unplot folder in Google Drive.",
  },
] as const;

export function PrivacyScreen() {
  return (
    <SheetScreen title="Privacy">
      <ListCard>
        {TOPICS.map(({ icon, title, text }) => (
          <ListRow key={title} title={title} subtitle={text} leading={<IconTile icon={icon} />} />
        ))}
      </ListCard>
    </SheetScreen>
  );
}
