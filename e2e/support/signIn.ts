/** Fills in and submits the sign-in form that is on screen. */
export async function submitSignIn(app, { email, password }) {
  await app.getControl('textbox', 'Email').fill(email)
  await app.getControl('textbox', 'Password').fill(password)
  await app.pressButton('Sign in')
}
