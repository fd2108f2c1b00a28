import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import type { SubmitProblem } from '../../redux/drafts/submitDraft';
import { Notice } from '../ui';

interface Props {
  draftId: string;
  problem: SubmitProblem;
}

export const SubmitProblemNotice: FC<Props> = ({ draftId, problem }) => {
  const navigation = useNavigation();
  const scan = {
    title: 'Scan',
    onPress: () => navigation.navigate('Scan', { renewDraftId: draftId }),
  };
  return (
    <Notice
      text={problem.message}
      action={problem.needsScan ? scan : undefined}
    />
  );
};
