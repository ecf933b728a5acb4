import { baseApi } from "../baseApi";

function defineMutation(build, method, url) {
  return build.mutation({ query: (data) => ({ method, url, data }) });
}

export const {
  useSignUpMutation,
  useSignInMutation,
  useRequestCodeMutation,
  useSignInWithCodeMutation,
  useResetPasswordMutation,
  useVerifyEmailMutation,
  useChangeEmailMutation,
  useChangePasswordMutation,
  useDeleteAccountMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    signUp: defineMutation(build, "POST", "/auth/signup"),
    signIn: defineMutation(build, "POST", "/auth/login"),
    requestCode: defineMutation(build, "POST", "/auth/code/request"),
    signInWithCode: defineMutation(build, "POST", "/auth/code/verify"),
    resetPassword: defineMutation(build, "POST", "/auth/password/reset"),
    verifyEmail: defineMutation(build, "POST", "/me/email/verification"),
    changeEmail: defineMutation(build, "PUT", "/me/email"),
    changePassword: defineMutation(build, "PUT", "/me/password"),
    deleteAccount: defineMutation(build, "POST", "/me/deletion"),
  }),
});
