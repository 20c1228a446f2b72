import { router } from "expo-router";
import BookHeart from "lucide-react-native/icons/book-heart";
import Layers from "lucide-react-native/icons/gallery-vertical-end";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useAlbumsQuery } from "../../api/albums";
import { openSubscriptionSettings } from "../../utils/links";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import Panel from "../common/Panel";

/** Says what deleting the user `me` removes, and what it does not. */
export default function DeletionSummary({ me }) {
  return (
    <>
      <AppText variant="heading" role="heading">
        This can&apos;t be undone
      </AppText>
      <Panel isList>
        <ListRow
          icon={BookHeart}
          label="Your diary"
          description="Every entry, photo and drawing. Copies that you saved to your photos stay."
        />
        {!me.is_guest && <AlbumRows />}
      </Panel>
      {me.plan !== "none" && (
        <Notice
          message="The store keeps billing you until you cancel there."
          actionLabel="Manage"
          onAction={openSubscriptionSettings}
        />
      )}
      <Button
        label="Export my diary first"
        variant="secondary"
        isCompact
        onPress={() => router.push("/settings/export")}
      />
    </>
  );
}

function AlbumRows() {
  const { data: albums = [] } = useAlbumsQuery();
  const sharedNames = albums
    .filter((album) => album.shared && album.role === "owner")
    .map((album) => `“${album.name}”`);

  return (
    <>
      <ListRow
        icon={Layers}
        label="Your albums"
        description={
          sharedNames.length > 0
            ? `The people you invited lose ${sharedNames.join(", ")} too.`
            : "Every album that you made, for anyone you invited too."
        }
      />
      <ListRow
        icon={MessageCircle}
        label="Your cards and comments"
        description="In other people's albums."
      />
    </>
  );
}
