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
    signUp: defineMutation(build, "post", "/auth/signup"),
    signIn: defineMutation(build, "post", "/auth/login"),
    requestCode: defineMutation(build, "post", "/auth/code/request"),
    signInWithCode: defineMutation(build, "post", "/auth/code/verify"),
    resetPassword: defineMutation(build, "post", "/auth/password/reset"),
    verifyEmail: defineMutation(build, "post", "/me/email/verification"),
    changeEmail: defineMutation(build, "put", "/me/email"),
    changePassword: defineMutation(build, "put", "/me/password"),
    deleteAccount: defineMutation(build, "post", "/me/deletion"),
  }),
});
