import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useMeQuery } from "../../api/me";
import { useEntryCardWidth } from "../../hooks/useEntryCardWidth";
import { useRedrawAnnouncement } from "../../hooks/useRedrawAnnouncement";
import { useIsOffline } from "../../stores/connectivityStore";
import { useSaveProblem } from "../../stores/savingStore";
import { formatDayHeading } from "../../utils/dates";
import IconButton from "../common/IconButton";
import OfflineBanner from "../common/OfflineBanner";
import Screen from "../common/Screen";
import StackHeader from "../Header/StackHeader";
import ReportSheet from "../Reports/ReportSheet";
import DeleteEntryDialog from "./DeleteEntryDialog";
import EntryActions from "./EntryActions";
import EntryCard from "./EntryCard";
import RedrawButton from "./RedrawButton";
import RedrawFailureNotice from "./RedrawFailureNotice";
import RedrawSheet from "./RedrawSheet";
import ReportLink from "./ReportLink";
import RestoreVersionButton from "./RestoreVersionButton";
import SaveNotice from "./SaveNotice";
import TitleSheet from "./TitleSheet";
import VersionSummary from "./VersionSummary";
import WatermarkNote from "./WatermarkNote";

/** @param {{ entry: import("../../api/entries").Entry }} props `entry` has the status "ready". */
export default function EntryDetail({ entry }) {
  const { data: me } = useMeQuery();
  const isOffline = useIsOffline();
  const saveProblem = useSaveProblem(entry);
  const isWatermarked = me ? me.plan === "none" : entry.watermarked;
  const cardWidth = useEntryCardWidth({
    noticeCount: [isOffline || saveProblem, entry.error_code].filter(Boolean).length,
    isWatermarked
  });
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
      icon={Trash2}
      label="Delete"
      isDisabled={isOffline}
      onPress={() => setOpenModal("delete")}
    />
  );
  const footer = isCurrent ? (
    <>
      <EntryActions entry={entry} />
      <RedrawButton entry={entry} onPress={() => setOpenModal("redraw")} />
    </>
  ) : (
    <RestoreVersionButton entryId={entry.id} versionIndex={version.index} />
  );

  return (
    <Screen
      header={<StackHeader title={formatDayHeading(entry.date)} action={deleteButton} />}
      footer={footer}
    >
      <OfflineBanner message="You can still edit the title." />
      {entry.error_code && <RedrawFailureNotice errorCode={entry.error_code} />}
      {saveProblem && !isOffline && <SaveNotice outcome={saveProblem} />}
      <EntryCard
        entry={entry}
        width={cardWidth}
        version={version}
        onShowVersion={(index) => setPreview({ index, currentIndex: entry.current_version })}
        onEditTitle={() => setOpenModal("title")}
      />
      {!isCurrent && <VersionSummary version={version} />}
      {isCurrent && isWatermarked && <WatermarkNote />}
      {isCurrent && !isOffline && <ReportLink onPress={() => setOpenModal("report")} />}
      <TitleSheet entry={entry} {...getModalProps("title")} />
      <RedrawSheet key={entry.redraws_used} entry={entry} {...getModalProps("redraw")} />
      <ReportSheet entryId={entry.id} {...getModalProps("report")} />
      <DeleteEntryDialog entry={entry} {...getModalProps("delete")} />
    </Screen>
  );
}
