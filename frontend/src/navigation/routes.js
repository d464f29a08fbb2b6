import { AboutScreen } from '../screens/about/AboutScreen.js';
import { MarkSketchScreen } from '../screens/marks/MarkSketchScreen.js';
import { ReportPreviewScreen } from '../screens/report/ReportPreviewScreen.js';
import { ReportScreen } from '../screens/report/ReportScreen.js';
import { SignatureScreen } from '../screens/report/SignatureScreen.js';
import { CalculationSheetsScreen } from '../screens/sheets/CalculationSheetsScreen.js';
import { SurveyEntryScreen } from '../screens/surveyEntry/SurveyEntryScreen.js';
import { SurveysScreen } from '../screens/surveys/SurveysScreen.js';
import { CurvesScreen } from '../screens/table/CurvesScreen.js';
import { HydrostaticTableScreen } from '../screens/table/HydrostaticTableScreen.js';
import { TableImportScreen } from '../screens/tableReview/TableImportScreen.js';
import { TablePhotographScreen } from '../screens/tableReview/TablePhotographScreen.js';
import { TankListScreen } from '../screens/tanks/TankListScreen.js';
import { TankSoundingsScreen } from '../screens/tanks/TankSoundingsScreen.js';
import { TankTableScreen } from '../screens/tanks/TankTableScreen.js';
import { VesselEditorScreen } from '../screens/vesselEditor/VesselEditorScreen.js';
import { RevisionsScreen } from '../screens/vesselSearch/RevisionsScreen.js';
import { VesselSearchScreen } from '../screens/vesselSearch/VesselSearchScreen.js';
import { withSurvey, withVesselForm } from './screenWrappers.js';

/** `getId` keeps the screens of two records apart in the stack. */
function defineSurveyRoute(parent, subpath, component) {
  return {
    parent,
    path: `surveys/:surveyId${subpath}`,
    component: withSurvey(component),
    getId: ({ params }) => params.surveyId,
  };
}

function defineVesselRoute(parent, subpath, component) {
  return {
    parent,
    path: `vessels/:vesselId${subpath}`,
    component: withVesselForm(component),
    getId: ({ params }) => params.vesselId,
  };
}

/** `parent` is the screen that Back leads to after a reload in the browser. */
export const ROUTES = {
  Surveys: { parent: null, path: '', component: SurveysScreen },
  About: { parent: 'Surveys', path: 'about', component: AboutScreen },
  VesselSearch: { parent: 'Surveys', path: 'vessels', component: VesselSearchScreen },
  Revisions: { parent: 'VesselSearch', path: 'revisions/:imo', component: RevisionsScreen },
  VesselEditor: defineVesselRoute('VesselSearch', '', VesselEditorScreen),
  MarkSketch: defineVesselRoute('VesselEditor', '/marks', MarkSketchScreen),
  HydrostaticTable: defineVesselRoute('VesselEditor', '/table', HydrostaticTableScreen),
  TableImport: defineVesselRoute('HydrostaticTable', '/table/import', TableImportScreen),
  TablePhotograph: defineVesselRoute(
    'HydrostaticTable',
    '/table/photograph',
    TablePhotographScreen,
  ),
  Curves: defineVesselRoute('HydrostaticTable', '/table/curves', CurvesScreen),
  TankList: defineVesselRoute('VesselEditor', '/tanks', TankListScreen),
  TankTable: defineVesselRoute('TankList', '/tanks/:tankId', TankTableScreen),
  SurveyEntry: defineSurveyRoute('Surveys', '', SurveyEntryScreen),
  TankSoundings: defineSurveyRoute('SurveyEntry', '/tanks/:phase/:kind', TankSoundingsScreen),
  CalculationSheets: defineSurveyRoute('SurveyEntry', '/sheets', CalculationSheetsScreen),
  Report: defineSurveyRoute('CalculationSheets', '/report', ReportScreen),
  ReportPreview: defineSurveyRoute('Report', '/report/preview', ReportPreviewScreen),
  Signature: defineSurveyRoute('Report', '/report/signature/:party', SignatureScreen),
};
