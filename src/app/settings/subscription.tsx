export { SubscriptionScreen as default } from '@/components/paywall/subscription-screen';
