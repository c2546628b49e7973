import { Share } from 'react-native';

/** Opens the system share sheet. Resolves to 'shared', or on iOS also to 'dismissed'. */
export async function shareText(title, body) {
  const { action } = await Share.share(
    { title, message: body },
    { subject: title, dialogTitle: title },
  );
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
