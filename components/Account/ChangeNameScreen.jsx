import { useChangeNameMutation } from "../../api/account";
import { useMeQuery } from "../../api/me";
import { TEXT_LIMITS } from "../../constants/limits";
import { useProfileForm } from "../../hooks/useProfileForm";
import AccountFormScreen from "../Auth/AccountFormScreen";
import NameField from "../Auth/NameField";
import StackHeader from "../Header/StackHeader";

export default function ChangeNameScreen() {
  const { data: me } = useMeQuery();
  const form = useProfileForm({
    defaultValues: { display_name: me?.display_name ?? "" },
    mutation: useChangeNameMutation(),
    successMessage: "Name changed"
  });

  return (
    <AccountFormScreen header={<StackHeader title="Change name" />} form={form} submitLabel="Save">
      <NameField
        control={form.control}
        characterLimit={TEXT_LIMITS.displayName.max}
        {...form.lastFieldProps}
      />
    </AccountFormScreen>
  );
}
