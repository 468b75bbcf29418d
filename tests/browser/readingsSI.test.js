import { testEveryReading } from '../support/readingTest.js';

testEveryReading('SI');
