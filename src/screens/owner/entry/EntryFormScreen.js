import { useState } from "react";
import { useSelector } from "react-redux";

import { MissingRowScreen } from "../../../components/record/MissingRowScreen";
import { selectEntryById } from "../../../store/record/recordSelectors";
import { EditEntryForm } from "./EditEntryForm";
import { NewEntryForm } from "./NewEntryForm";

export function EntryFormScreen({ route }) {
  const { entryId, initialValues = {}, startWithCamera = false } = route.params ?? {};
  const entry = useSelector((state) => entryId && selectEntryById(state, entryId));
  const [newForm, setNewForm] = useState({ index: 0, initialValues });

  // A box of old receipts is one type, in rough date order.
  function startNextEntry({ type, date }) {
    setNewForm({ index: newForm.index + 1, initialValues: { type, date } });
  }

  if (entryId) {
    return entry ? <EditEntryForm entry={entry} /> : <MissingRowScreen resource="entry" />;
  }
  return (
    <NewEntryForm
      key={newForm.index}
      initialValues={newForm.initialValues}
      startWithCamera={startWithCamera}
      onAddAnother={startNextEntry}
    />
  );
}
