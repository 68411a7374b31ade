import { roles, type Role } from '@urjapath/domain/access';
import { Argument } from 'commander';
import type { OpsCommand } from '../context';
import type { Workplace } from '../roles';
import { createReasonOption } from './reason-option';

export const grantAndRevoke: OpsCommand = (program, { print, withServer }) => {
  const add = (verb: 'grant' | 'revoke') =>
    program
      .command(verb)
      .argument('<user>', 'the e-mail address, mobile number or id of an account')
      .addArgument(new Argument('<role>', 'the role').choices(roles))
      .addOption(createReasonOption())
      .action(async (user: string, role: Role, options: Workplace & { reason?: string }) => {
        const { appointment, changeRoleOf, describeAccess } = await import('../roles');
        const change = verb === 'grant' ? appointment(role, options) : { revoke: role };
        const access = await withServer((server) =>
          changeRoleOf(server, user, change, options.reason),
        );
        print(access, describeAccess(user, access));
      });

  add('grant')
    .description('give an account a role, such as the first admin')
    .option('--operator <id>', 'whom an operator, attendant or crew member works for')
    .option('--stations <ids...>', 'an attendant’s stations')
    .option('--hub <id>', 'a crew member’s hub');
  add('revoke').description('take a role away, with effect at once');
};
