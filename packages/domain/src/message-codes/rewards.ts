export type RewardAlertCode = 'points_earned';
