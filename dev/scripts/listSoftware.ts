import { writeJson } from '../node/writeJson';
import { buildLicenceList, LICENCE_LIST_PATH } from './software/licenceList';

void writeJson(LICENCE_LIST_PATH, buildLicenceList());
