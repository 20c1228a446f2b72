import { showToast } from "../stores/toastStore";
import { goBack } from "../utils/navigation";
import { useAccountForm } from "./useAccountForm";

/** An account form that runs `mutation`, then shows `successMessage` on the previous screen. */
export function useProfileForm({ defaultValues, mutation, successMessage }) {
  function closeForm() {
    showToast(successMessage);
    goBack("/account");
  }

  return useAccountForm({
    defaultValues,
    onSubmit: (values) => mutation.mutateAsync(values, { onSuccess: closeForm })
  });
}
