export { resolveIncomingLink as redirectSystemPath } from '@/features/sharing/shareLinks'
