import { ErrorBanner } from "./Banner";
import { Button } from "./Button";
import { Screen } from "./Screen";

/** A screen with one submit button. `form` is the result of `useApiForm`. */
export function FormScreen({ form, submitLabel, submitVariant, children, ...screenProps }) {
  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <Button
        variant={submitVariant}
        label={submitLabel}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen footer={footer} {...screenProps}>
      {children}
    </Screen>
  );
}
