import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useRedrawAnnouncement } from "../../hooks/useRedrawAnnouncement";
import { useIsOffline } from "../../stores/connectivityStore";
import { formatDayHeading } from "../../utils/dates";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import Screen from "../common/Screen";
import StackHeader from "../Header/StackHeader";
import ReportSheet from "../Reports/ReportSheet";
import DeleteEntryDialog from "./DeleteEntryDialog";
import EntryActions from "./EntryActions";
import EntryCard from "./EntryCard";
import EntryNotices from "./EntryNotices";
import RedrawButton from "./RedrawButton";
import RedrawSheet from "./RedrawSheet";
import RestoreVersionButton from "./RestoreVersionButton";
import TitleSheet from "./TitleSheet";
import VersionSummary from "./VersionSummary";

/** @param {{ entry: import("../../api/entries").Entry }} props `entry` has the status "ready". */
export default function EntryDetail({ entry }) {
  const isOffline = useIsOffline();
  const [openModal, setOpenModal] = useState(null);
  // A preview ends when another version becomes the current one.
  const [preview, setPreview] = useState(null);
  const isPreviewValid = preview?.currentIndex === entry.current_version;
  const version = entry.versions[isPreviewValid ? preview.index : entry.current_version];
  const isCurrent = version.index === entry.current_version;
  const getModalProps = (name) => ({
    isVisible: openModal === name,
    onClose: () => setOpenModal(null)
  });

  useRedrawAnnouncement(entry);

  const deleteButton = (
    <IconButton
      icon={Trash}
      label="Delete"
      isDisabled={isOffline}
      onPress={() => setOpenModal("delete")}
    />
  );
  const footer = isCurrent ? (
    <RedrawButton entry={entry} onPress={() => setOpenModal("redraw")} />
  ) : (
    <RestoreVersionButton entryId={entry.id} versionIndex={version.index} />
  );

  return (
    <Screen
      header={<StackHeader title={formatDayHeading(entry.date)} action={deleteButton} />}
      footer={footer}
    >
      <EntryNotices entry={entry} />
      <EntryCard
        entry={entry}
        version={version}
        onShowVersion={(index) => setPreview({ index, currentIndex: entry.current_version })}
        onEditTitle={() => setOpenModal("title")}
      />
      {isCurrent ? <EntryActions entry={entry} /> : <VersionSummary version={version} />}
      {isCurrent && (
        <Button
          label="Report this drawing"
          icon={Flag}
          variant="text"
          isDisabled={isOffline}
          onPress={() => setOpenModal("report")}
        />
      )}
      <TitleSheet entry={entry} {...getModalProps("title")} />
      <RedrawSheet key={entry.redraws_used} entry={entry} {...getModalProps("redraw")} />
      <ReportSheet entryId={entry.id} {...getModalProps("report")} />
      <DeleteEntryDialog entry={entry} {...getModalProps("delete")} />
    </Screen>
  );
}
