import { useDispatch } from "react-redux";
import { ErrorBanner, ListCard, ListRow, SectionHeader } from "../../src/components/common";
import { useSignInMutation } from "../../src/store/auth/authApi";
import { signOut, startSession } from "../../src/store/session/sessionThunks";
import testAccounts from "../testAccounts.json";

export function AccountsSection({ onClose }) {
  const dispatch = useDispatch();
  const [signIn, { error }] = useSignInMutation();

  async function switchAccount(credentials) {
    const { data: session } = await signIn(credentials);
    if (session) {
      onClose();
      await dispatch(signOut());
      await dispatch(startSession(session));
    }
  }

  return (
    <>
      <SectionHeader title="Sample accounts" />
      <ErrorBanner error={error} />
      <ListCard>
        {Object.entries(testAccounts).map(([name, credentials]) => (
          <ListRow
            key={name}
            icon="login"
            title={`Sign in as the ${name}`}
            subtitle={credentials.email}
            onPress={() => switchAccount(credentials)}
          />
        ))}
      </ListCard>
    </>
  );
}
