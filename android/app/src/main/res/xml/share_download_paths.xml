<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's file of this name: the folders that it may share from. -->
<paths>
    <cache-path name="cache" path="/" />
    <!-- renderPdf.js writes reports here. -->
    <external-cache-path name="reports" path="/" />
</paths>
