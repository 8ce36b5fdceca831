export const EDITING_OFFLINE_TEXT = {
  title: 'Connect to edit',
  message: 'Editing needs a connection, so that you always start from the latest version.',
}
