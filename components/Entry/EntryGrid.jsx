import { useMemo } from "react";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { buildCardRows } from "../../utils/diaryRows";
import CardList from "../Card/CardList";
import EntryTile from "./EntryTile";

const COLUMN_COUNT = 2;

/** `entries` as tiles without headings. Other props go to CardList. */
export default function EntryGrid({ entries, ...listProps }) {
  const tileWidth = useColumnWidth(COLUMN_COUNT);
  const rows = useMemo(() => buildCardRows(entries, COLUMN_COUNT), [entries]);

  return (
    <CardList
      rows={rows}
      renderCard={(entry) => <EntryTile entry={entry} width={tileWidth} />}
      {...listProps}
    />
  );
}
