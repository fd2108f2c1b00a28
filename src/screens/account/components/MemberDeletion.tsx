import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type FC } from 'react';
import {
  Card,
  ConfirmSheet,
  IconTile,
  Row,
  Text,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectDrafts } from '../../../redux/drafts/selectors';
import { countOf } from '../../../text/words';
import { deleteAccount } from '../deleteAccount';
import { DeletionFrame } from './DeletionFrame';

interface Props {
  email: string;
  organizationName: string;
}

export const MemberDeletion: FC<Props> = ({ email, organizationName }) => {
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(state => selectDrafts(state).length);
  const [asking, setAsking] = useState(false);

  return (
    <DeletionFrame
      buttonTitle="Delete my account"
      onDelete={() => setAsking(true)}
    >
      <Card>
        <Text variant="heading" role="heading">
          What goes
        </Text>
        <Row
          leading={<IconTile icon={UserRoundX} tone="failed" />}
          title="Your address and sign-in"
          detail={`${email}, on every device`}
        />
        {drafts > 0 && (
          <Row
            leading={<IconTile icon={Pencil} tone="failed" />}
            title={`${countOf(drafts, 'draft')} on this phone`}
            detail="Unsigned work never reaches the office."
          />
        )}
      </Card>
      <Card>
        <Text variant="heading" role="heading">
          What stays
        </Text>
        <Row
          leading={<IconTile icon={FileText} />}
          title="Your signed reports"
          detail={`${organizationName} keeps them, with your name.`}
        />
      </Card>
      <ConfirmSheet
        visible={asking}
        title="Delete your account?"
        text={`To work for ${organizationName} in Doorpost again, you will need a new invitation.`}
        confirmTitle="Delete for good"
        onConfirm={async () => (await dispatch(deleteAccount()))?.message}
        onClose={() => setAsking(false)}
      />
    </DeletionFrame>
  );
};
