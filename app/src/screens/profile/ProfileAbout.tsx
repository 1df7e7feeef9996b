import type { ProfileResponse } from '../../api/generated';
import { Description } from '../../components/primitives/Description';
import { Row } from '../../components/primitives/Flex';
import { Tag } from '../../components/primitives/Tag';
import { PortfolioSection } from './Portfolio';

/** The bio, skills and portfolio; each is left out if it is empty. */
export function ProfileAbout({
  user,
}: {
  user: Pick<ProfileResponse, 'bio' | 'skills' | 'portfolio'>;
}) {
  return (
    <>
      <Description text={user.bio} />
      {user.skills.length > 0 && (
        <Row wrap gap="sm">
          {user.skills.map((skill) => (
            <Tag key={skill} label={skill} />
          ))}
        </Row>
      )}
      <PortfolioSection urls={user.portfolio} />
    </>
  );
}
