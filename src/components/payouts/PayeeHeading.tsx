import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Stack';

type Props = { name: string; detail: string };

export function PayeeHeading({ name, detail }: Props) {
  return (
    <Row>
      <Avatar name={name} size={48} />
      <Column gap="none" grow>
        <AppText variant="heading" role="heading">
          {name}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </Column>
    </Row>
  );
}
