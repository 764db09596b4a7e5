// Metro turns an imported asset into a numeric ID.
module.exports = 1;
